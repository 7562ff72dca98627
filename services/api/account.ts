import { generatedApi } from './generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    requestCode: { invalidatesTags: [] },
    signIn: { invalidatesTags: [] },
    updateMe: {
      // The response is the new profile, so screens show it without waiting for the refetch.
      async onQueryStarted(_args, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result)
          dispatch(generatedApi.util.updateQueryData('getMe', undefined, () => result.data));
      },
    },
  },
});

export const {
  useGetMeQuery,
  useGetSignInOptionsQuery,
  useRequestCodeMutation,
  useSignInMutation,
  useUpdateMeMutation,
} = accountApi;
