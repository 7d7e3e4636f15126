import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/common/geometry';

import { CornerHandle } from './CornerHandle';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';
import { RotatedPhoto } from './RotatedPhoto';
import type { Photo } from '../../data/photo';
import type { Corners } from '../../domain/corners';
import { fitPhotoFrame, rotateSize } from '../editorGeometry';
import { useAnimatedCorners } from '../hooks/useAnimatedCorners';

interface CornerEditorProps {
  photo: Photo;
  quarterTurns: number;
  /** In coordinates of the rotated photo. */
  corners: Corners;
  isDetecting: boolean;
  disabled: boolean;
  onChange: (corners: Corners) => void;
}

export function CornerEditor({
  photo,
  quarterTurns,
  corners,
  isDetecting,
  disabled,
  onChange,
}: CornerEditorProps): ReactNode {
  const [editorSize, setEditorSize] = useState<Size | null>(null);
  const animatedCorners = useAnimatedCorners(corners, isDetecting);
  const frame = editorSize && fitPhotoFrame(rotateSize(photo.size, quarterTurns), editorSize);
  return (
    <View
      testID="corner-editor"
      style={styles.editor}
      onLayout={({ nativeEvent }) => setEditorSize(nativeEvent.layout)}
    >
      {frame && (
        <>
          <RotatedPhoto uri={photo.previewUri} quarterTurns={quarterTurns} frame={frame} />
          <CropOutline corners={animatedCorners.displayedCorners} frame={frame} />
          {corners.map((_, index) => (
            <CornerHandle
              key={index}
              index={index}
              corners={corners}
              animatedCorners={animatedCorners}
              frame={frame}
              disabled={disabled}
              onChange={onChange}
            />
          ))}
          <Magnifier
            uri={photo.previewUri}
            quarterTurns={quarterTurns}
            frame={frame}
            editorWidth={editorSize.width}
            corners={animatedCorners.displayedCorners}
            draggedIndex={animatedCorners.draggedIndex}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
