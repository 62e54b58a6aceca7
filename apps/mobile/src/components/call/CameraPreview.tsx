import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** It holds the camera, so it must be gone before a call with media starts. */
export function CameraPreview(): ReactElement {
  return (
    <View accessible role="img" aria-label="Your camera" className="absolute inset-0">
      <CameraView facing="front" style={StyleSheet.absoluteFill} />
    </View>
  );
}
