import addButton from '@assets/images/add-button.png';
import arrow from '@assets/images/arrow.png';
import emptyDiary from '@assets/images/empty-diary.png';
import emptyRail from '@assets/images/empty-rail.png';
import error from '@assets/images/error.png';
import fabricCasual from '@assets/images/fabric-casual.png';
import fabricEvening from '@assets/images/fabric-evening.png';
import fabricWork from '@assets/images/fabric-work.png';
import fabricWorkout from '@assets/images/fabric-workout.png';
import hangerFilled from '@assets/images/hanger-filled.png';
import hangerOutline from '@assets/images/hanger-outline.png';
import noResults from '@assets/images/no-results.png';
import pin from '@assets/images/pin.png';
import starBadge from '@assets/images/star-badge.png';
import swatchCasual from '@assets/images/swatch-casual.png';
import swatchEvening from '@assets/images/swatch-evening.png';
import swatchWork from '@assets/images/swatch-work.png';
import swatchWorkout from '@assets/images/swatch-workout.png';
import tagMarker from '@assets/images/tag-marker.png';

// `npm run images` renders these from the artwork components.

export const IMAGES = {
  addButton,
  arrow,
  emptyDiary,
  emptyRail,
  error,
  hangerFilled,
  hangerOutline,
  noResults,
  pin,
  starBadge,
  tagMarker,
};

export const SWATCH_IMAGES = {
  Casual: swatchCasual,
  Work: swatchWork,
  Evening: swatchEvening,
  Workout: swatchWorkout,
};

export const FABRIC_IMAGES = {
  Casual: fabricCasual,
  Work: fabricWork,
  Evening: fabricEvening,
  Workout: fabricWorkout,
};
