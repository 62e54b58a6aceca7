import { Image } from 'expo-image';

export function forgetThumbnails(): Promise<boolean> {
  return Image.clearDiskCache();
}
