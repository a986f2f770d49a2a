import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { Icon } from './Icon';

interface PhotoProps {
  /** A `FileStore` path. */
  path: string;
  /** Must give the size. */
  style: StyleProp<ViewStyle>;
}

/** A decorative photo from app storage, or an icon when its file is missing. */
export function Photo({ path, style }: PhotoProps) {
  const { fileStore } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {failedPath === path ? (
        <Icon icon={ImageOff} color="textSecondary" />
      ) : (
        <Image
          source={{ uri: fileStore.getUri(path) }}
          accessibilityLabel=""
          recyclingKey={path}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
});
