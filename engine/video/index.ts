import { analyseAudio } from '../audio/analyse';
import type { JobContext } from '../jobs/context';
import type { Handlers, VideoMethods } from '../protocol';
import { encodeVideo } from './encode';
import { estimateFrame } from './estimate';
import { packVideo } from './pack';
import { planVideo } from './plan';
import { previewAnimation } from './preview';

/** The entry of the video bundle, which needs a browser. */
export function videoHandlers({ renderer, exportRenderer, gpuRenderer, keeper }: JobContext): Handlers<VideoMethods> {
  // Previews wait for a trial, which they would otherwise make look slow.
  let trial: Promise<unknown> = Promise.resolve();
  return {
    planVideo: ({ animation }) => planVideo(animation),
    async estimateVideo({ animation }, { signal }) {
      const timing = estimateFrame(renderer, animation, signal);
      trial = timing.catch(() => {});
      return { secondsPerFrame: await timing };
    },
    encodeVideo: (request, call) =>
      encodeVideo(request.gpu ? gpuRenderer(request.gpu) : exportRenderer, request, call).finally(() =>
        keeper.retire(),
      ),
    packVideo,
    previewAnimation: ({ animation }, call) => previewAnimation(renderer, animation, () => trial, call),
    analyseAudio: ({ bytes }, { emit }) => analyseAudio((start, end) => emit({ read: 'audio', start, end }), bytes),
  };
}
