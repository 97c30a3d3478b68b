import { analyseAudio } from '../audio/analyse';
import type { JobContext } from '../jobs/context';
import type { Handlers, VideoMethods } from '../protocol';
import { encodeVideo } from './encode';
import { estimateSeconds } from './estimate';
import { packVideo } from './pack';
import { planVideo } from './plan';
import { previewAnimation } from './preview';

/** The entry of the video bundle, which needs a browser. */
export function videoHandlers({ renderer, exportRenderer, gpuRenderer, keeper }: JobContext): Handlers<VideoMethods> {
  return {
    planVideo: ({ animation }) => planVideo(animation),
    estimateVideo: async ({ animation }, { signal }) => ({
      seconds: await estimateSeconds(renderer, animation, signal),
    }),
    encodeVideo: (request, call) =>
      encodeVideo(request.gpu ? gpuRenderer(request.gpu) : exportRenderer, request, call).finally(() =>
        keeper.retire(),
      ),
    packVideo,
    previewAnimation: ({ animation }, call) => previewAnimation(renderer, animation, call),
    analyseAudio: ({ bytes }, { emit }) => analyseAudio((start, end) => emit({ read: 'audio', start, end }), bytes),
  };
}
