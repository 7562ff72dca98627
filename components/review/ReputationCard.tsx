import { FigureCard, type Figure } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { userProfileStrings } from '@/constants/strings/reviews';
import type { PublicUser, Role } from '@/services/api/generated';
import { formatNumber, formatPercent, formatRating } from '@/utils/numbers';

export function ReputationCard({ user, role }: { user: PublicUser; role: Role }) {
  const rating = user.ratingAvg === null ? commonStrings.unrated : formatRating(user.ratingAvg);
  const answerRate =
    role === 'owner' && user.answerRate !== null ? formatPercent(user.answerRate) : null;
  const figures: Figure[] = [
    { icon: 'star-outline', label: userProfileStrings.rating, value: rating },
    {
      icon: 'comment-text-outline',
      label: userProfileStrings.reviews,
      value: formatNumber(user.ratingCount),
    },
    {
      icon: 'bag-suitcase-outline',
      label: userProfileStrings.trips,
      value: formatNumber(user.tripCount),
    },
    { icon: 'clock-check-outline', label: userProfileStrings.answers, value: answerRate },
  ];
  return <FigureCard figures={figures} />;
}
