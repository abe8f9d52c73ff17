import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { brandColors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

import { findCategoryIcon } from './categoryIcons';
import { IconTile } from './IconTile';

type Props = {
  imageUrl?: string | null;
  category?: string | null;
  title?: string | null;
  size?: number;
};

/** The catalog image, or a category icon when there is none or it fails to load. */
export function ProductTile({ imageUrl, category, title, size = 48 }: Props) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!imageUrl || imageUrl === failedUrl)
    return <IconTile {...findCategoryIcon([title, category])} size={size} />;
  return (
    <Image
      accessibilityLabel=""
      source={imageUrl}
      recyclingKey={imageUrl}
      contentFit="contain"
      onError={() => setFailedUrl(imageUrl)}
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.tile, backgroundColor: brandColors.imageBackground },
});
