import { PHOTO_LONGEST_SIDE } from '@pataca/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Gives the address of an upright JPEG that is at most 1600 px on its longest side, and never enlarged. */
export async function shrinkPhoto(uri: string): Promise<string> {
  // Measured after loading, which turns it upright. The camera may report its sides swapped.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = upright;
  const longestSide = width >= height ? { width: PHOTO_LONGEST_SIDE } : { height: PHOTO_LONGEST_SIDE };
  const sized =
    Math.max(width, height) > PHOTO_LONGEST_SIDE
      ? await ImageManipulator.manipulate(uri).resize(longestSide).renderAsync()
      : upright;
  return (await sized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}
