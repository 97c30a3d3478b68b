import { Canvas, Image, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { onPicture, type Player } from './player';

/** The UI thread may still be drawing an image that was just replaced. */
const IMAGES_KEPT = 3;

export interface FrameViewProps {
  player: Player;
  size: Size;
}

/** Shows each picture as it comes, without a React render. */
export function FrameView({ player, size }: FrameViewProps) {
  const image = useSharedValue<SkImage | null>(null);
  useEffect(() => {
    const recent: (SkImage | null)[] = [];
    return onPicture(player, (file) => {
      // Skia takes a view's whole buffer, so it gets a copy that is exactly the file.
      const data = Skia.Data.fromBytes(file.slice());
      recent.unshift(Skia.Image.MakeImageFromEncoded(data));
      data.dispose();
      image.set(recent[0]);
      recent.splice(IMAGES_KEPT).forEach((old) => old?.dispose());
    });
  }, [player, image]);
  return (
    <Canvas style={size} colorSpace="srgb">
      <Image image={image} fit="cover" x={0} y={0} {...size} />
    </Canvas>
  );
}
