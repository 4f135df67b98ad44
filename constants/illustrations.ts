// The enamel pins that illustrate Sign-in and the empty states.
import carousel from '../assets/pins/carousel.png';
import castle from '../assets/pins/castle.png';
import fox from '../assets/pins/fox.png';
import ghost from '../assets/pins/ghost.png';
import owl from '../assets/pins/owl.png';
import popcorn from '../assets/pins/popcorn.png';
import rocket from '../assets/pins/rocket.png';
import swirl from '../assets/pins/swirl.png';

export const ILLUSTRATIONS = { carousel, castle, fox, ghost, owl, popcorn, rocket, swirl };

export type IllustrationName = keyof typeof ILLUSTRATIONS;
