export { default as EditNeighborhood } from './EditNeighborhoodScreen.js';
export { default as Import } from './ImportScreen.js';
export { default as ModeratorHome } from './ModeratorHomeScreen.js';
export { default as Moderators } from './ModeratorsScreen.js';
export { default as NeighborhoodList } from './NeighborhoodListScreen.js';
export { default as ReportFeed } from './ReportFeedScreen.js';
export { default as Season } from './SeasonScreen.js';
