export const checkoutStrings = {
  title: 'Checkout',
  offline: 'You’re offline. Reconnect to book.',
  pickUpAt: (time: string) => `pick-up ${time}`,
  request: 'Request to book',
  bookInstantly: 'Book now',
  requestSent: (name: string) => `Request sent to ${name}`,
  booked: 'Your trip is booked',
  unavailableTitle: 'This trip can’t be booked',
  goBack: 'Go back',
  rules: (name: string) => `${name}’s rules`,
  rulesConsent: 'By booking you agree to these rules.',
  licence: {
    boating: {
      title: 'You need a boating licence',
      message: 'This boat comes without a skipper. Add a photo of your licence to book it.',
    },
    driving: {
      title: 'We need a new photo of your licence',
      message: 'We couldn’t accept the last one. Add a clear photo to book this trip.',
    },
  },
  timeline: {
    title: 'What happens to your money',
    now: 'Right away',
    onAcceptance: (name: string) => `When ${name} accepts`,
    charged: 'Your card is charged',
    chargedIfAnswered: (date: string) => `Your card is charged (answer due ${date})`,
    until: (deadline: string) => `Until ${deadline}`,
    fullRefund: (lateRefund: string) => `Cancel for a full refund, then ${lateRefund} back`,
    lateRefund: (lateRefund: string) => `Cancel for ${lateRefund} back, as the trip starts soon`,
    afterReturn: '24 hours after you return it',
    depositReleased: (date: string) => `The deposit hold is released (${date})`,
    deferredDepositReleased: (holdDate: string, date: string) =>
      `Deposit held ${holdDate}, released ${date}`,
  },
};

export const priceStrings = {
  rate: (dailyPrice: string, days: string) => `${dailyPrice} × ${days}`,
  serviceFee: 'Service fee',
  total: 'Total',
  deposit: 'Deposit, held but not charged',
  refund: 'Refund',
  depositCharge: 'Taken from the deposit',
  totalPaid: 'Total paid',
  localTime: (town: string) => `Times are local to ${town}.`,
};

export const cardStrings = {
  title: 'Card',
  number: 'Card number',
  expiry: 'Expiry date',
  expiryPlaceholder: 'MM / YY',
  cvc: 'Security code',
  cvcPlaceholder: 'CVC',
  invalidNumber: 'Check the card number.',
  invalidExpiry: 'Check the date.',
  invalidCvc: 'Check the code.',
  privacy: 'We keep only the last 4 digits.',
};

export const replaceCardStrings = {
  title: 'Add a card',
  offline: 'You’re offline. Reconnect to add a card.',
  depositReason: 'Your card declined the deposit hold. We’ll place it on the new card instead.',
  paymentReason: 'Your request needs a card before the owner can see it.',
  holdDeposit: 'Hold the deposit',
  book: 'Book with this card',
  depositHeld: 'The deposit is held',
  cardAccepted: 'Card accepted',
  notNeededTitle: 'No card needed',
  notNeededMessage: 'This trip isn’t waiting for a card.',
  backToTrip: 'Back to the trip',
};

export const receiptStrings = {
  title: 'Receipt',
  number: (number: string) => `Receipt ${number}`,
  renter: 'Rented by',
  owner: 'Owner',
  paidOn: 'Paid on',
  refundedOn: 'Refunded on',
  card: 'Card',
  cardEnding: (lastDigits: string) => `Ending ${lastDigits}`,
  share: 'Share receipt',
};
