import { comparisonStrings } from '@/constants/strings/handovers';
import type { BookingDetail, Role } from '@/services/api/generated';

/** Names a party in the middle of a sentence: "you", or the other party's first name. */
export function getPartyName(booking: BookingDetail, role: Role): string {
  return role === booking.role ? comparisonStrings.you : booking.otherParty.firstName;
}
