import americano from './americano.png';
import bean from './bean.png';
import beans from './beans.png';
import blackTea from './black-tea.png';
import cake from './cake.png';
import cappuccino from './cappuccino.png';
import cinnamonRoll from './cinnamon-roll.png';
import cloud from './cloud.png';
import coldBrew from './cold-brew.png';
import cookie from './cookie.png';
import croissant from './croissant.png';
import cup from './cup.png';
import decaf from './decaf.png';
import donut from './donut.png';
import doubleEspresso from './double-espresso.png';
import drip from './drip.png';
import espresso from './espresso.png';
import flatWhite from './flat-white.png';
import flower from './flower.png';
import frenchPress from './french-press.png';
import greenTea from './green-tea.png';
import heart from './heart.png';
import hearts from './hearts.png';
import instant from './instant.png';
import latte from './latte.png';
import latteHeart from './latte-heart.png';
import leaf from './leaf.png';
import macaron from './macaron.png';
import macchiato from './macchiato.png';
import mocha from './mocha.png';
import mokaPot from './moka-pot.png';
import moon from './moon.png';
import muffin from './muffin.png';
import pourOver from './pour-over.png';
import rain from './rain.png';
import rosetta from './rosetta.png';
import snowflake from './snowflake.png';
import sparkle from './sparkle.png';
import star from './star.png';
import steam from './steam.png';
import sugarCubes from './sugar-cubes.png';
import sun from './sun.png';
import tapeDots from './tape-dots.png';
import tapeStripes from './tape-stripes.png';
import tulip from './tulip.png';

/** Keyed by built-in preset id. */
export const DRINK_STICKER_ASSETS = {
  espresso,
  'double-espresso': doubleEspresso,
  americano,
  latte,
  cappuccino,
  'flat-white': flatWhite,
  macchiato,
  mocha,
  'pour-over': pourOver,
  drip,
  'french-press': frenchPress,
  'cold-brew': coldBrew,
  instant,
  decaf,
  'black-tea': blackTea,
  'green-tea': greenTea,
} as const;

/** The sticker of a drink that has no preset. */
export const GENERIC_CUP_ASSET = cup;

/** Keyed by decoration id, in tray order. */
export const DECORATION_STICKER_ASSETS = {
  bean,
  beans,
  steam,
  'latte-heart': latteHeart,
  rosetta,
  tulip,
  croissant,
  donut,
  cookie,
  muffin,
  'cinnamon-roll': cinnamonRoll,
  macaron,
  cake,
  heart,
  hearts,
  star,
  sparkle,
  sun,
  cloud,
  rain,
  snowflake,
  moon,
  leaf,
  flower,
  'tape-stripes': tapeStripes,
  'tape-dots': tapeDots,
  'sugar-cubes': sugarCubes,
  'moka-pot': mokaPot,
} as const;
