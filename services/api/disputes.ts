import { generatedApi } from './generated';

const disputesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    reportProblem: { invalidatesTags: ['Bookings', 'Earnings'] },
    // The server announces an answer or a decision as a change of the booking.
    getDispute: { providesTags: ['Bookings', 'Disputes'] },
  },
});

export const { useAnswerDisputeMutation, useGetDisputeQuery, useReportProblemMutation } =
  disputesApi;
