/**
 * Every screen but Home. A browser fetches them as one file once Home is up: Expo moves whatever
 * two lazy files share into the first load, so a file for each route would save little.
 */
export { default as BlockedPlayersScreen } from './account/BlockedPlayersScreen';
export { default as DeleteAccountScreen } from './account/DeleteAccountScreen';
export { default as ForgotPasswordScreen } from './account/ForgotPasswordScreen';
export { default as LegalScreen } from './account/LegalScreen';
export { default as ResetPasswordScreen } from './account/ResetPasswordScreen';
export { default as SettingsScreen } from './account/SettingsScreen';
export { default as SignInScreen } from './account/SignInScreen';
export { default as CardBuilderScreen } from './card/CardBuilderScreen';
export { default as MyCardScreen } from './card/MyCardScreen';
export { default as PlayerScreen } from './card/PlayerScreen';
export { default as RatePlayersScreen } from './card/RatePlayersScreen';
export { default as ChatsScreen } from './chat/ChatsScreen';
export { default as ConversationScreen } from './chat/ConversationScreen';
export { default as CommunityScreen } from './community/CommunityScreen';
export { default as EditPostScreen } from './community/EditPostScreen';
export { default as NewPostScreen } from './community/NewPostScreen';
export { default as PostListScreen } from './community/PostListScreen';
export { default as PostScreen } from './community/PostScreen';
export { default as PostSearchScreen } from './community/PostSearchScreen';
export { default as CreateGameScreen } from './games/CreateGameScreen';
export { default as EditGameScreen } from './games/EditGameScreen';
export { default as GameDetailScreen } from './games/GameDetailScreen';
export { default as MyGamesScreen } from './games/MyGamesScreen';
export { default as TeamsScreen } from './games/TeamsScreen';
export { default as AlertsScreen } from './home/AlertsScreen';
export { default as EditListingScreen } from './market/EditListingScreen';
export { default as ListingScreen } from './market/ListingScreen';
export { default as MarketScreen } from './market/MarketScreen';
export { default as MyListingsScreen } from './market/MyListingsScreen';
export { default as NewListingScreen } from './market/NewListingScreen';
export { default as ReportsScreen } from './moderation/ReportsScreen';
export { default as NotificationsScreen } from './notifications/NotificationsScreen';
