import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Badge, Loading, Text } from '@/components';
import type { Size } from '@/flame/camera';
import type { Animation } from '@/flame/schema';
import { useExportStage } from '../export/start-export';
import { FrameView } from './frame-view';
import type { Player } from './player';
import { usePlayerState } from './use-player';

interface StageProps {
  animation: Animation;
  player: Player;
}

function Overlay({ animation, player }: StageProps) {
  const error = usePlayerState(player, (state) => state.error);
  const isEmpty = usePlayerState(player, ({ picture }) => !picture);
  const sharpened = usePlayerState(player, ({ rough, sharp }) => 5 * Math.floor(4 * rough + 16 * sharp));
  const stage = useExportStage((stages) => stages[animation.id]) ?? 'Starting the export';
  const news = animation.status === 'rendering' ? stage : sharpened < 100 && `Sharpening ${sharpened}%`;
  if (error) {
    return (
      <View role="alert" className="absolute inset-0 items-center justify-center bg-tile p-4">
        <Text tone="danger" className="text-center">
          The preview stopped. {error}
        </Text>
      </View>
    );
  }
  return (
    <View className="absolute inset-0">
      {isEmpty && <Loading label="Drawing the preview" />}
      {news && (
        <View className="absolute bottom-1.5 right-1.5">
          <Badge label={news} />
        </View>
      )}
    </View>
  );
}

/** The video's own shape, as large as the room allows. */
export function Stage({ animation, player, children }: PropsWithChildren<StageProps>) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(room.width / animation.width, room.height / animation.height);
  const size = { width: Math.floor(animation.width * scale), height: Math.floor(animation.height * scale) };
  return (
    <View className="mx-4 flex-1" onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}>
      <View className="absolute inset-0 items-center justify-center">
        <View className="overflow-hidden rounded-xl bg-well" style={size}>
          <View accessible role="img" aria-label="Animation preview">
            <FrameView player={player} size={size} />
          </View>
          {children}
          <Overlay animation={animation} player={player} />
        </View>
      </View>
    </View>
  );
}
