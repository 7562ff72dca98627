import { Fragment } from 'react';

import { Column, Divider, MenuRow, type IconName } from '@/components/ui';
import { availabilityStrings } from '@/constants/strings/availability';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { myListingsStrings } from '@/constants/strings/myListings';
import type { OwnedListing } from '@/services/api/generated';
import { formatTimeOfDay } from '@/utils/calendarDates';
import { formatAdvanceNotice } from '@/utils/listingFacts';
import { formatMoney, formatPrice } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import { joinFacts, pluralize } from '@/utils/text';
import { getStepOfField, type WizardStep } from '@/utils/wizardSteps';

const MAX_LISTED_MESSAGES = 2;

function describeDetails(listing: OwnedListing): string {
  return joinFacts(
    [listing.year, listing.make, listing.model].filter(Boolean).join(' '),
    listing.seats !== null && pluralize(listing.seats, strings.seat),
    listing.transmission && strings.transmissions[listing.transmission],
    listing.lengthFt !== null && strings.lengthInFeet(formatNumber(listing.lengthFt)),
    listing.needsSkipper && strings.withSkipper.label,
  );
}

function describePrice(listing: OwnedListing): string {
  const { currency, dailyPrice, depositAmount } = listing;
  return joinFacts(
    myListingsStrings.pricePerDay(formatPrice(dailyPrice, currency)),
    strings.earningSummary(formatMoney(listing.dailyEarning, currency)),
    depositAmount
      ? strings.depositSummary(formatPrice(depositAmount, currency))
      : strings.noDeposit,
    strings.handoverSummary(formatTimeOfDay(listing.handoverTime)),
    listing.instantBook && strings.instantBook,
  );
}

function describeAvailability(listing: OwnedListing): string {
  const noticeHours = listing.advanceNoticeHours;
  return joinFacts(
    noticeHours ? strings.noticeSummary(formatAdvanceNotice(noticeHours)) : strings.noNoticeSummary,
    strings.minimumDaysSummary(pluralize(listing.minimumDays, availabilityStrings.day)),
    listing.sameDayTurnaround && availabilityStrings.turnaround,
  );
}

function describeMissing(messages: string[]): string {
  return messages.length > MAX_LISTED_MESSAGES
    ? strings.missingDetails(messages.length)
    : messages.join(' ');
}

const ROWS: { step: WizardStep; icon: IconName; describe: (listing: OwnedListing) => string }[] = [
  { step: 'type', icon: 'shape-outline', describe: ({ kind }) => strings.kinds[kind].label },
  { step: 'details', icon: 'text-box-outline', describe: describeDetails },
  {
    step: 'photos',
    icon: 'image-multiple-outline',
    describe: ({ photos }) => pluralize(photos.length, strings.photo),
  },
  {
    step: 'location',
    icon: 'map-marker-outline',
    describe: ({ addressText }) => addressText,
  },
  { step: 'price', icon: 'tag-outline', describe: describePrice },
  { step: 'availability', icon: 'calendar-check-outline', describe: describeAvailability },
];

interface SummaryRowsProps {
  listing: OwnedListing;
  canChangeType: boolean;
  onOpenStep: (step: WizardStep) => void;
}

/** One row for each step, with what the step holds or still lacks. */
export function SummaryRows({ listing, canChangeType, onOpenStep }: SummaryRowsProps) {
  const rows = ROWS.filter(({ step }) => canChangeType || step !== 'type');
  return (
    <Column gap="xs">
      {rows.map(({ step, icon, describe }) => {
        const missingMessages = listing.missingFields
          .filter(({ field }) => getStepOfField(field) === step)
          .map(({ message }) => message);
        const isIncomplete = missingMessages.length > 0;
        return (
          <Fragment key={step}>
            <Divider />
            <MenuRow
              isDestructive={isIncomplete}
              icon={isIncomplete ? 'alert-circle-outline' : icon}
              label={strings.steps[step].name}
              description={isIncomplete ? describeMissing(missingMessages) : describe(listing)}
              value={isIncomplete ? strings.finish : undefined}
              onPress={() => onOpenStep(step)}
            />
          </Fragment>
        );
      })}
    </Column>
  );
}
