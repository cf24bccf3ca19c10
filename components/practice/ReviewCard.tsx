import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { formatMissNames, formatReviewTitle } from '@/engine/trainers/reviewText';
import type { TrainerId, TrainerReview } from '@/types/trainers';

interface ReviewCardProps {
  review: TrainerReview | undefined;
  onOpen(trainerId: TrainerId): void;
}

export function ReviewCard({ review, onOpen }: ReviewCardProps): ReactElement {
  const { isTallTablet, isNarrow, isLargeText } = useLayout();
  const titleVariant = isTallTablet ? 'section' : isNarrow ? 'bodyStrong' : 'label';
  const cardStyle = [styles.card, isTallTablet && styles.tabletCard];
  if (!review) {
    return (
      <View style={[cardStyle, styles.emptyCard]}>
        <View style={styles.text}>
          <AppText variant={titleVariant} color={Colors.secondaryText}>
            Nothing to review
          </AppText>
          <AppText variant="caption" color={Colors.mutedText}>
            Misses gather here
          </AppText>
        </View>
        <Icon name="check" size={18} color={Colors.mutedText} />
      </View>
    );
  }
  const title = formatReviewTitle(review);
  return (
    <Card
      variant="tint"
      accessibilityLabel={`${title} in ${review.trainerTitle}`}
      onPress={() => onOpen(review.trainerId)}
      style={cardStyle}
    >
      <View style={styles.text}>
        <AppText variant={titleVariant} color={Colors.primary}>
          {title}
        </AppText>
        {isTallTablet && <AppText variant="captionStrong">{review.trainerTitle}</AppText>}
        <AppText
          variant="caption"
          color={Colors.secondaryText}
          numberOfLines={isTallTablet || isLargeText ? 2 : 1}
        >
          {formatMissNames(review.missNames)}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} color={Colors.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.row,
  },
  tabletCard: { paddingHorizontal: Spacing.lg, borderRadius: Radius.card },
  emptyCard: { borderWidth: 1, borderStyle: 'dashed', borderColor: Colors.switchTrack },
  text: { flex: 1, paddingLeft: Spacing.xs },
});
