import { generatedApi, type NotificationPage } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

export const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      updateNotificationSettings: {
        // The switch moves at once; a refetch for each save could undo a later, unsaved change.
        invalidatesTags: (_result, error) => (error ? ['NotificationSettings'] : []),
        async onQueryStarted({ category, channelChoice }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            generatedApi.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
              const channels = settings.categories.find((item) => item.category === category);
              if (channels) Object.assign(channels, channelChoice);
            }),
          );
          await queryFulfilled.catch(patch.undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/notifications' })),
        providesTags: ['Notifications'],
      }),
    }),
  });

export const {
  useCountUnreadNotificationsQuery,
  useGetNotificationSettingsQuery,
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
  useUpdateNotificationSettingsMutation,
} = notificationsApi;
