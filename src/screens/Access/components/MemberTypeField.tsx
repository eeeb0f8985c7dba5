import { MemberType } from '@moftah/api-client';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { RadioCard } from '@/components/RadioCard';
import { globalStyles } from '@/theme';

const TYPE_ICONS = { broker: BuildingComplex, individual: UserRound };

interface MemberTypeFieldProps {
  value: MemberType;
  onChange: (type: MemberType) => void;
}

export function MemberTypeField({ value, onChange }: MemberTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('membership.type')} style={globalStyles.stack}>
      {Object.values(MemberType).map((type) => (
        <RadioCard
          key={type}
          title={t(`membership.types.${type}`)}
          subtitle={t(`apply.typeDescriptions.${type}`)}
          leading={<IconTile icon={TYPE_ICONS[type]} tone={type === value ? 'info' : 'neutral'} />}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
}
