import { Canvas, Image, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { useDisposeReplaced } from '@/hooks/use-dispose-replaced';
import { onPicture, type Player } from './player';

export interface FrameViewProps {
  player: Player;
  size: Size;
}

/** Shows each picture as it comes, without a React render. */
export function FrameView({ player, size }: FrameViewProps) {
  const image = useSharedValue<SkImage | null>(null);
  useDisposeReplaced(image);
  useEffect(() => {
    return onPicture(player, (file) => {
      // Skia takes a view's whole buffer, so it gets a copy that is exactly the file.
      const data = Skia.Data.fromBytes(file.slice());
      image.set(Skia.Image.MakeImageFromEncoded(data));
      data.dispose();
    });
  }, [player, image]);
  return (
    <Canvas style={size} colorSpace="srgb">
      <Image image={image} fit="cover" x={0} y={0} {...size} />
    </Canvas>
  );
}
