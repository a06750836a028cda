import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { COMMON_WORDS } from '@/locales/common';

const ZOOM = 3;

type ImageViewerProps = { uri: string; label: string; onClose: () => void };

/** A photo on the whole screen, which zooms far enough to check a receipt's small print. */
export function ImageViewer({ uri, label, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = Math.min(frame.width, frame.height * aspectRatio) * (isZoomed ? ZOOM : 1);
  const centred = { flexGrow: 1, justifyContent: 'center', alignItems: 'center' } as const;

  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-4 p-4">
          <IconButton icon={X} tone="white" label={COMMON_WORDS.close} onPress={onClose} />
          <Text tone="white" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            tone="white"
            label={isZoomed ? ATTACHMENT_WORDS.zoomOut : ATTACHMENT_WORDS.zoomIn}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </View>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1 }}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <ScrollView horizontal tabIndex={0} contentContainerStyle={centred}>
            <Image
              source={uri}
              accessibilityLabel={label}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={{ width, height: width / aspectRatio, backgroundColor: 'white' }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Overlay>
  );
}
