import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';

/** Phones decode a picture at the size that it is laid out, and Android draws no bitmap over 100 MB. */
const MAX_DECODED_PIXELS = 4096;
const DOUBLE_TAP_ZOOM = 3;

interface ZoomablePictureProps extends Size {
  uri: string;
  label: string;
}

function Zoomable({ uri, label, width, height, room }: ZoomablePictureProps & { room: Size }) {
  const shrink = Math.min(1, MAX_DECODED_PIXELS / Math.max(width, height)) / PixelRatio.get();
  const laidOut = { width: width * shrink, height: height * shrink };
  const fit = Math.min(room.width / laidOut.width, room.height / laidOut.height);
  const maxZoom = Math.max(DOUBLE_TAP_ZOOM, 4 / fit);
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Zooms about a point of the screen and pans, keeping the picture's edges from coming inside the room. */
  function move(factor: number, aboutX: number, aboutY: number, panX = 0, panY = 0): void {
    'worklet';
    const old = view.get();
    const zoom = clamp(old.zoom * factor, 1, maxZoom);
    const place = (offset: number, about: number, side: number, roomSide: number): number => {
      const slack = Math.max(0, (side * fit * zoom - roomSide) / 2);
      const pivot = about - roomSide / 2;
      return clamp(pivot + ((offset - pivot) * zoom) / old.zoom, -slack, slack);
    };
    view.set({
      zoom,
      x: place(old.x + panX, aboutX, laidOut.width, room.width),
      y: place(old.y + panY, aboutY, laidOut.height, room.height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => move(scaleChange, focalX, focalY)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move(1, 0, 0, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => move(view.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, x, y)),
  );
  const wheel = {
    onWheel: ({
      nativeEvent: { deltaY, clientX, clientY },
      currentTarget,
    }: {
      nativeEvent: WheelEvent;
      currentTarget: Element;
    }) => {
      const { left, top } = currentTarget.getBoundingClientRect();
      move(Math.exp(-deltaY / 400), clientX - left, clientY - top);
    },
  };

  const style = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: fit * zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center overflow-hidden" {...wheel}>
        <Animated.View style={[laidOut, style]}>
          <Image source={{ uri }} accessibilityLabel={label} cachePolicy="none" style={{ flex: 1 }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Pinch, drag, double-tap or turn the wheel. */
export function ZoomablePicture(picture: ZoomablePictureProps) {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
    >
      {room && <Zoomable key={`${room.width}×${room.height}`} room={room} {...picture} />}
    </View>
  );
}
