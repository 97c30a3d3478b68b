import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { BLENDED, type Picture, type PreviewFrame } from '@/engine/protocol';
import { planeToPixels } from '@/flame/camera';
import { invertFlat, multiply, scaling } from '@/flame/matrix';
import type { Layer } from '@/flame/schema';
import type { FeedRequest } from './preview-feed';
import type { PlacedImage, SceneLayer } from './scene';

function decode(picture: Picture): SkImage {
  const { width, height } = picture;
  const data = 'rgba' in picture ? Skia.Data.fromBytes(picture.rgba) : Skia.Data.fromBase64(picture.pngBase64);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const image =
    'rgba' in picture ? Skia.Image.MakeImage(format, data, 4 * width) : Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('There is not enough memory to show the preview.');
  return image;
}

/** The newest image of each layer. The engine sends only those that changed. */
export class LayerImages {
  private readonly images = new Map<string, PlacedImage>();
  private readonly replaced: SkImage[] = [];

  receive({ pictures }: PreviewFrame, request: FeedRequest): void {
    const requestToPlane = invertFlat(planeToPixels(request.fractal.camera, request));
    for (const [key, picture] of Object.entries(pictures)) {
      const image = decode(picture);
      const stretch = scaling(request.width / picture.width, request.height / picture.height);
      this.drop(key);
      this.images.set(key, { image, pixelsToPlane: multiply(requestToPlane, stretch) });
    }
    const wanted = [...request.fractal.layers.map(({ id }) => id), ...(request.blended ? [BLENDED] : [])];
    [...this.images.keys()].filter((key) => !wanted.includes(key)).forEach((key) => this.drop(key));
  }

  /** With the layers' present order, visibility, opacity and blend, none of which waits for the engine. */
  sceneLayers(layers: readonly Layer[]): SceneLayer[] {
    const blended = this.images.get(BLENDED);
    if (blended) return [{ ...blended, opacity: 1, blend: 'normal' }];
    return layers.flatMap(({ id, visible, opacity, blend }) => {
      const placed = this.images.get(id);
      return placed && visible ? [{ ...placed, opacity, blend }] : [];
    });
  }

  /** The caller disposes of these once nothing draws them. */
  takeReplaced(): SkImage[] {
    return this.replaced.splice(0);
  }

  clear(): void {
    [...this.images.keys()].forEach((key) => this.drop(key));
  }

  private drop(key: string): void {
    const placed = this.images.get(key);
    if (placed) this.replaced.push(placed.image);
    this.images.delete(key);
  }
}
