/** The icons in use, from pixelarticons (MIT), as SVG text. */
import alarmClock from 'pixelarticons/svg/alarm-clock.svg';
import arrowLeft from 'pixelarticons/svg/arrow-left.svg';
import arrowRight from 'pixelarticons/svg/arrow-right.svg';
import arrowUp from 'pixelarticons/svg/arrow-up.svg';
import bell from 'pixelarticons/svg/bell.svg';
import bellRing from 'pixelarticons/svg/bell-ring.svg';
import bookmark from 'pixelarticons/svg/bookmark.svg';
import calendar from 'pixelarticons/svg/calendar.svg';
import camera from 'pixelarticons/svg/camera.svg';
import chart from 'pixelarticons/svg/chart.svg';
import check from 'pixelarticons/svg/check.svg';
import chevronDown from 'pixelarticons/svg/chevron-down.svg';
import chevronLeft from 'pixelarticons/svg/chevron-left.svg';
import chevronRight from 'pixelarticons/svg/chevron-right.svg';
import chevronUp from 'pixelarticons/svg/chevron-up.svg';
import circleInfo from 'pixelarticons/svg/circle-info.svg';
import circleQuestion from 'pixelarticons/svg/circle-question.svg';
import clock from 'pixelarticons/svg/clock.svg';
import close from 'pixelarticons/svg/close.svg';
import coins from 'pixelarticons/svg/coins.svg';
import comment from 'pixelarticons/svg/comment.svg';
import crown from 'pixelarticons/svg/crown.svg';
import directions from 'pixelarticons/svg/directions.svg';
import eye from 'pixelarticons/svg/eye.svg';
import eyeOff from 'pixelarticons/svg/eye-off.svg';
import filter from 'pixelarticons/svg/filter.svg';
import flag from 'pixelarticons/svg/flag.svg';
import gps from 'pixelarticons/svg/gps.svg';
import heart from 'pixelarticons/svg/heart.svg';
import hourglass from 'pixelarticons/svg/hourglass.svg';
import image from 'pixelarticons/svg/image.svg';
import link from 'pixelarticons/svg/link.svg';
import lock from 'pixelarticons/svg/lock.svg';
import logout from 'pixelarticons/svg/logout.svg';
import map from 'pixelarticons/svg/map.svg';
import mapPin from 'pixelarticons/svg/map-pin.svg';
import megaphone from 'pixelarticons/svg/megaphone.svg';
import messageText from 'pixelarticons/svg/message-text.svg';
import minus from 'pixelarticons/svg/minus.svg';
import moreHorizontal from 'pixelarticons/svg/more-horizontal.svg';
import article from 'pixelarticons/svg/article.svg';
import pencil from 'pixelarticons/svg/pencil.svg';
import plus from 'pixelarticons/svg/plus.svg';
import reload from 'pixelarticons/svg/reload.svg';
import repeat from 'pixelarticons/svg/repeat.svg';
import scale from 'pixelarticons/svg/scale.svg';
import search from 'pixelarticons/svg/search.svg';
import send from 'pixelarticons/svg/send.svg';
import settingsCog from 'pixelarticons/svg/settings-cog.svg';
import shield from 'pixelarticons/svg/shield.svg';
import shuffle from 'pixelarticons/svg/shuffle.svg';
import star from 'pixelarticons/svg/star.svg';
import store from 'pixelarticons/svg/store.svg';
import trash from 'pixelarticons/svg/trash.svg';
import trophy from 'pixelarticons/svg/trophy.svg';
import upload from 'pixelarticons/svg/upload.svg';
import user from 'pixelarticons/svg/user.svg';
import userX from 'pixelarticons/svg/user-x.svg';
import users from 'pixelarticons/svg/users.svg';
import warningDiamond from 'pixelarticons/svg/warning-diamond.svg';
import wifi from 'pixelarticons/svg/wifi.svg';
import zap from 'pixelarticons/svg/zap.svg';
import zoomIn from 'pixelarticons/svg/zoom-in.svg';
import zoomOut from 'pixelarticons/svg/zoom-out.svg';

export const iconSources = {
  alarmClock,
  arrowLeft,
  arrowRight,
  arrowUp,
  bell,
  bellRing,
  bookmark,
  calendar,
  camera,
  chart,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  circleInfo,
  circleQuestion,
  clock,
  close,
  coins,
  comment,
  crown,
  directions,
  eye,
  eyeOff,
  filter,
  flag,
  gps,
  heart,
  hourglass,
  image,
  link,
  lock,
  logout,
  map,
  mapPin,
  megaphone,
  messageText,
  minus,
  moreHorizontal,
  article,
  pencil,
  plus,
  reload,
  repeat,
  scale,
  search,
  send,
  settingsCog,
  shield,
  shuffle,
  star,
  store,
  trash,
  trophy,
  upload,
  user,
  userX,
  users,
  warningDiamond,
  wifi,
  zap,
  zoomIn,
  zoomOut,
};
