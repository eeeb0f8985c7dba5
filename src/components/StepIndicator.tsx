import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface StepIndicatorProps {
  labels: string[];
  /** `labels.length` marks every step as completed. */
  currentIndex: number;
}

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const lastIndex = labels.length - 1;
  const announcedIndex = Math.min(currentIndex, lastIndex);
  const progressLabel = t('common.stepProgress', {
    number: announcedIndex + 1,
    total: labels.length,
    label: labels[announcedIndex],
  });

  return (
    <View accessible aria-label={progressLabel} style={styles.steps}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            <Connector isVisible={index > 0} isCompleted={index <= currentIndex} />
            <Marker index={index} currentIndex={currentIndex} />
            <Connector isVisible={index < lastIndex} isCompleted={index < currentIndex} />
          </View>
          <AppText
            variant="footnote"
            align="center"
            weight={index === currentIndex ? 'bold' : 'medium'}
            color={index === currentIndex ? 'brand' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Connector(props: { isVisible: boolean; isCompleted: boolean }): ReactNode {
  const backgroundColor = props.isCompleted ? colors.accent.success : colors.border.default;
  return <View style={[styles.connector, props.isVisible && { backgroundColor }]} />;
}

function Marker({ index, currentIndex }: { index: number; currentIndex: number }): ReactNode {
  if (index < currentIndex) {
    return (
      <View style={[styles.marker, styles.completedMarker]}>
        <Icon icon={Check} size={16} color={colors.text.inverse} />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View style={[styles.marker, isCurrent && styles.currentMarker]}>
      <AppText variant="label" color={isCurrent ? 'inverse' : 'secondary'} allowFontScaling={false}>
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.md },
  step: { flex: 1, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2 },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border.strong,
    borderRadius: radius.full,
  },
  currentMarker: { borderWidth: 0, backgroundColor: colors.primary.default },
  completedMarker: { borderWidth: 0, backgroundColor: colors.accent.success },
});
