import { AppError } from '@drumbun/shared/errors/app-error';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO, type Camera } from '../device';

export const camera: Camera = {
  async capture() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new AppError('CAMERA_DENIED');
    return shrunk(await ImagePicker.launchCameraAsync());
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? shrunk(result) : null;
  },
};

async function shrunk({ assets }: ImagePicker.ImagePickerResult) {
  const original = assets?.[0];
  if (!original) return null;

  const longer = original.width > original.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(original.uri)
    .resize({ [longer]: Math.min(original[longer], PHOTO.maxSide) })
    .renderAsync();
  const small = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO.quality });

  const bytes = await new File(small.uri).bytes();
  for (const { uri } of [original, small]) new File(uri).delete();
  return bytes;
}
