import { Slider } from '@miblanchard/react-native-slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IntegerField } from '@/components/IntegerField';
import { isRangeInverted, type NumberRange } from '@/lib/unitFilterValues';
import { colors, radius, sizes, spacing } from '@/theme';

import { nativeDirectionStyle } from '../nativeDirection';
import { FieldPair } from './FieldPair';

const THUMB_TOUCH_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

interface RangeFieldProps {
  minLabel: string;
  maxLabel: string;
  /** The ascending values that the slider snaps to. The fields accept any value. */
  steps: number[];
  range: NumberRange;
  onChange: (range: NumberRange) => void;
}

export function RangeField({
  minLabel,
  maxLabel,
  steps,
  range,
  onChange,
}: RangeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <FieldPair
        first={
          <IntegerField
            isLabelHidden
            label={minLabel}
            placeholder={t('filters.noMinimum')}
            value={range.min}
            onChange={(min) => onChange({ ...range, min })}
          />
        }
        second={
          <IntegerField
            isLabelHidden
            label={maxLabel}
            placeholder={t('filters.noMaximum')}
            value={range.max}
            onChange={(max) => onChange({ ...range, max })}
          />
        }
      />
      <RangeSlider steps={steps} range={range} onChange={onChange} />
      {isRangeInverted(range) && (
        <AppText role="alert" variant="caption" color="danger">
          {t('filters.invalidRange')}
        </AppText>
      )}
    </View>
  );
}

/** Each thumb holds an index of steps; one position past either end means no bound. */
function RangeSlider({
  steps,
  range: { min, max },
  onChange,
}: Omit<RangeFieldProps, 'minLabel' | 'maxLabel'>): ReactNode {
  const findStepIndex = (value: number): number => steps.findLastIndex((step) => step <= value);

  function moveThumb([minIndex = 0, maxIndex = 0]: number[], thumbIndex: number): void {
    // The other bound keeps its typed value, which may lie between two steps.
    onChange(
      thumbIndex === 0
        ? { min: steps[minIndex] ?? null, max }
        : { min, max: steps[maxIndex] ?? null },
    );
  }

  return (
    // Screen readers use the fields.
    <View aria-hidden style={nativeDirectionStyle}>
      <Slider
        minimumValue={-1}
        maximumValue={steps.length}
        step={1}
        value={[findStepIndex(min ?? 0), max === null ? steps.length : findStepIndex(max)]}
        onValueChange={moveThumb}
        trackClickable={false}
        minimumTrackTintColor={colors.primary.default}
        maximumTrackTintColor={colors.background.track}
        thumbStyle={styles.thumb}
        thumbTouchSize={THUMB_TOUCH_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: 2,
    borderColor: colors.primary.default,
    borderRadius: radius.full,
    backgroundColor: colors.background.surface,
  },
});
