export type LegalDocumentName = 'terms' | 'privacy';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const terms: LegalDocument = {
  title: 'Terms',
  summary:
    'Roadstead brings together people who own a vehicle or a boat and people who want to rent one. The rental is between you and the other member. We handle the booking and the payment, and decide disputes.',
  sections: [
    {
      heading: 'Who can use Roadstead',
      paragraphs: [
        'You must be 18 or older, use your real name and hold a valid driver’s licence. To rent a boat without a skipper you also need a boating licence. Your account is yours alone, so never pass on a sign-in code.',
      ],
    },
    {
      heading: 'Booking and paying',
      paragraphs: [
        'A trip lasts up to 30 days. Renters pay the daily price and a service fee of 10%. When you send a request we reserve the total on your card, and we charge it only once the trip is confirmed. A request that isn’t answered within 24 hours expires and costs nothing.',
        'The deposit is held on your card, not charged. We release it 24 hours after the trip ends, unless a problem is reported.',
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        'Renters who cancel more than 48 hours before the start get everything back. After that, the owner keeps half of the rental price and the rest is refunded. If the owner cancels, the renter gets everything back and the cancellation goes on the owner’s record.',
      ],
    },
    {
      heading: 'If you rent',
      paragraphs: [
        'Follow the owner’s rules and the law, let nobody else drive or take the helm, and return on time and in the same condition. Tolls, fines and damage during your trip are your responsibility.',
      ],
    },
    {
      heading: 'If you list',
      paragraphs: [
        'List only what you have the right to rent out, describe it truthfully, and keep it safe, registered and insured for rental. Roadstead does not provide insurance. We review every listing before it goes live.',
        'We keep 15% of the rental price. Your earnings become available 48 hours after the trip ends, and you are responsible for any tax on them.',
      ],
    },
    {
      heading: 'When something goes wrong',
      paragraphs: [
        'Take photos at check-in and check-out. Either of you can report a problem until 24 hours after the trip ends, and the other has 72 hours to answer. We may then refund the renter or pay the owner from the deposit. Your rights under the law are not affected.',
      ],
    },
    {
      heading: 'Respect and safety',
      paragraphs: [
        'Keep messages and payments on Roadstead, and write honest reviews. We may take down a listing or suspend an account that breaks these terms. You can close your account at any time from your profile.',
      ],
    },
  ],
};

const privacy: LegalDocument = {
  title: 'Privacy notice',
  summary:
    'We collect what it takes to arrange a rental safely, and nothing else. We don’t sell your data, show advertising or track you across other apps.',
  sections: [
    {
      heading: 'What we collect',
      paragraphs: [
        'Your e-mail address or phone number, name, date of birth, profile photo and licence photos, to sign you in and check that you may rent. Your listings, trips, messages, handover photos, reviews and payouts, to run each rental and settle disputes.',
        'Your card details go straight to our payment provider. We keep only a reference and the last four digits.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'We use your location only when you ask for it, to search nearby or place a listing. You can always type a place instead. We remove the location and other hidden details from every photo you upload.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'Your first name, photo, rating, number of trips and whether your licence is verified. Once a trip is confirmed, the two of you also see each other’s full name and phone number, and the renter sees the exact pick-up address. Until then a listing’s location is rounded to about 1 km.',
        'Only you and our team see your licence. Our team can read a conversation when its trip is disputed.',
      ],
    },
    {
      heading: 'Who else receives data',
      paragraphs: [
        'The providers that process payments and deliver our e-mails, text messages and notifications receive what they need for that job. Our map providers see which area your phone is showing.',
      ],
    },
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your last search, your chats and your upcoming trips are saved so that you can read them offline. Signing out removes them.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'From your profile you can correct your details, choose your notifications, download your data or delete it.',
        'When you ask for deletion we pay out your balance and close your account within 30 days. We erase your identity, licences, photos, addresses and messages. Amounts and star ratings remain under “Former member”, because the law requires us to keep financial records.',
      ],
    },
  ],
};

export const legalDocuments: Record<LegalDocumentName, LegalDocument> = { terms, privacy };
