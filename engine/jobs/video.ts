import type { Handlers, VideoMethods } from '../protocol';
import type { JobContext } from './context';

/** Each method hands over to the video bundle, which is evaluated when the first is called. */
export function videoJobs(context: JobContext): Handlers<VideoMethods> {
  let loaded: Handlers<VideoMethods> | undefined;
  const jobs = (): Handlers<VideoMethods> => (loaded ??= context.platform.loadVideo().videoHandlers(context));
  return {
    planVideo: (...call) => jobs().planVideo(...call),
    estimateVideo: (...call) => jobs().estimateVideo(...call),
    encodeVideo: (...call) => jobs().encodeVideo(...call),
    packVideo: (...call) => jobs().packVideo(...call),
    previewAnimation: (...call) => jobs().previewAnimation(...call),
    analyseAudio: (...call) => jobs().analyseAudio(...call),
  };
}
