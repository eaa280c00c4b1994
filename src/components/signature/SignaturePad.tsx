import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { fixedColors, lightColors } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { CANVAS_HEIGHT, CANVAS_WIDTH, STROKE_WIDTH } from './strokes';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';
import { Text } from '../controls/Text';

const BASELINE_Y = 112;

export interface SignaturePadProps {
  /** One SVG path a stroke. */
  value: string[];
  onChange(strokes: string[]): void;
  error?: string;
  /** Receives the view to capture as the signature's image. */
  canvasRef: Ref<View>;
}

export function SignaturePad({
  value,
  onChange,
  error,
  canvasRef,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(CANVAS_WIDTH);
  const [currentStroke, setCurrentStroke] = useState<string | null>(null);
  const [strokeBuilder] = useState<string[]>([]);

  function addPoint({ x, y }: { x: number; y: number }): void {
    const point = [x, y].map((offset) => ((offset * CANVAS_WIDTH) / width).toFixed(1)).join(' ');
    strokeBuilder.push(point);
    setCurrentStroke(`M${strokeBuilder.join('L')}`);
  }

  function finishStroke(): void {
    const points = strokeBuilder.splice(0);
    setCurrentStroke(null);
    if (points.length > 1) onChange([...value, `M${points.join('L')}`]);
  }

  // With no minimum distance the gesture wins over the scroll view around it.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <Field label={t('common.signature')} error={error}>
      <View style={[styles.frame, { borderColor: error ? colors.danger : colors.border }]}>
        <GestureDetector gesture={gesture}>
          <View
            ref={canvasRef}
            collapsable={false}
            role="img"
            aria-label={t('common.signature')}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.canvas}
          >
            <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
              <Line
                x1={16}
                x2={CANVAS_WIDTH - 16}
                y1={BASELINE_Y}
                y2={BASELINE_Y}
                stroke={fixedColors.guideline}
                strokeDasharray="4 4"
              />
              <Path
                d={[...value, currentStroke].join('')}
                fill="none"
                stroke={fixedColors.ink}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </GestureDetector>
        {value.length === 0 && !currentStroke && (
          <Text variant="small" align="center" style={styles.prompt}>
            {t('common.signHere')}
          </Text>
        )}
      </View>
      {value.length > 0 && (
        <Button
          variant="link"
          label={t('common.clear')}
          onPress={() => onChange([])}
          style={styles.clear}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: 480, borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  canvas: { aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, backgroundColor: fixedColors.white },
  prompt: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 4,
    color: lightColors.muted,
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', top: -14, right: 0 },
});
