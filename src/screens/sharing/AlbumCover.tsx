import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { AlbumContent } from '@/documents/albumContent';
import { COVER_SCENE_SIZE } from '@/documents/drawings';
import { fitFontSize } from '@/documents/fontFitting';
import { useImageUri } from '@/hooks/useImageUri';
import { LIGHT_COLORS } from '@/theme/colors';

import { Canvas, CanvasOverline, CanvasText, CanvasView } from './Canvas';
import { Wordmark } from './cards/cardParts';

const DESIGN_SIZE = { width: 420, height: 580 };

export function AlbumCover({
  content,
  width,
}: {
  readonly content: AlbumContent;
  readonly width: number;
}): ReactNode {
  const portraitUri = useImageUri(content.portrait, 'thumbnail');
  const [isPortraitMissing, setIsPortraitMissing] = useState(false);
  return (
    <Canvas designSize={DESIGN_SIZE} width={width}>
      <CanvasView style={styles.cover}>
        <CanvasView style={styles.scene}>
          <SvgXml xml={content.sceneSvg.source} width="100%" height="100%" />
        </CanvasView>
        {portraitUri && !isPortraitMissing ? (
          <CanvasView style={styles.portrait}>
            <Image
              source={{ uri: portraitUri }}
              onError={() => setIsPortraitMissing(true)}
              style={StyleSheet.absoluteFill}
            />
          </CanvasView>
        ) : null}
        <CanvasView style={styles.text}>
          <CanvasOverline size={10}>{content.overline}</CanvasOverline>
          <CanvasText font="heading" size={fitFontSize(content.title, 40, 12)}>
            {content.title}
          </CanvasText>
          {content.subtitles.map((subtitle) => (
            <CanvasText key={subtitle} size={12} color="textMuted">
              {subtitle}
            </CanvasText>
          ))}
        </CanvasView>
        <Wordmark />
      </CanvasView>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    margin: 10,
    padding: 16,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.window,
  },
  scene: {
    aspectRatio: COVER_SCENE_SIZE.width / COVER_SCENE_SIZE.height,
    borderRadius: 8,
    borderTopLeftRadius: 183,
    borderTopRightRadius: 183,
    overflow: 'hidden',
  },
  portrait: {
    alignSelf: 'center',
    width: 84,
    height: 84,
    marginTop: -30,
    borderRadius: 42,
    borderWidth: 4,
    borderColor: LIGHT_COLORS.background,
    overflow: 'hidden',
  },
  text: { flex: 1, justifyContent: 'center', gap: 3 },
});
