import night from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import bonus from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import meal from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import sweet from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import cooking from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import table from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import outing from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import thanks from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import school from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import microphone from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import making from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import game from '@lobehub/fluent-emoji-3d/assets/1f3ae.webp';
import home from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import shop from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import dogWalk from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import penguin from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import rabbit from '@lobehub/fluent-emoji-3d/assets/1f430.webp';
import cat from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import whale from '@lobehub/fluent-emoji-3d/assets/1f433.webp';
import monkey from '@lobehub/fluent-emoji-3d/assets/1f435.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f436.webp';
import piggy from '@lobehub/fluent-emoji-3d/assets/1f437.webp';
import frog from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import panda from '@lobehub/fluent-emoji-3d/assets/1f43c.webp';
import hello from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import yes from '@lobehub/fluent-emoji-3d/assets/1f44d.webp';
import clothes from '@lobehub/fluent-emoji-3d/assets/1f455.webp';
import purse from '@lobehub/fluent-emoji-3d/assets/1f45b.webp';
import message from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import moneyIn from '@lobehub/fluent-emoji-3d/assets/1f4b0.webp';
import card from '@lobehub/fluent-emoji-3d/assets/1f4b3.webp';
import moneyOut from '@lobehub/fluent-emoji-3d/assets/1f4b8.webp';
import internet from '@lobehub/fluent-emoji-3d/assets/1f4bb.webp';
import month from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import reading from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import book from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import homework from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import tidying from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import requests from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import device from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import search from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import digits from '@lobehub/fluent-emoji-3d/assets/1f522.webp';
import trash from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import allowance from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import ask from '@lobehub/fluent-emoji-3d/assets/1f64b.webp';
import send from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import transport from '@lobehub/fluent-emoji-3d/assets/1f68c.webp';
import delivery from '@lobehub/fluent-emoji-3d/assets/1f69a.webp';
import trouble from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import people from '@lobehub/fluent-emoji-3d/assets/1f6aa.webp';
import forbidden from '@lobehub/fluent-emoji-3d/assets/1f6ab.webp';
import bicycle from '@lobehub/fluent-emoji-3d/assets/1f6b2.webp';
import other from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import bed from '@lobehub/fluent-emoji-3d/assets/1f6cf-fe0f.webp';
import market from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import tell from '@lobehub/fluent-emoji-3d/assets/1f914.webp';
import snack from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import lion from '@lobehub/fluent-emoji-3d/assets/1f981.webp';
import unicorn from '@lobehub/fluent-emoji-3d/assets/1f984.webp';
import fox from '@lobehub/fluent-emoji-3d/assets/1f98a.webp';
import dinosaur from '@lobehub/fluent-emoji-3d/assets/1f996.webp';
import drink from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import grownUp from '@lobehub/fluent-emoji-3d/assets/1f9d1.webp';
import toy from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import broom from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import laundry from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import dishes from '@lobehub/fluent-emoji-3d/assets/1f9fd.webp';
import statement from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import pharmacy from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import moneyBack from '@lobehub/fluent-emoji-3d/assets/1fa83.webp';
import wish from '@lobehub/fluent-emoji-3d/assets/1fa84.webp';
import plant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import waiting from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import rubbish from '@lobehub/fluent-emoji-3d/assets/267b-fe0f.webp';
import settings from '@lobehub/fluent-emoji-3d/assets/2699-fe0f.webp';
import sport from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import abroad from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import no from '@lobehub/fluent-emoji-3d/assets/270b.webp';
import edit from '@lobehub/fluent-emoji-3d/assets/270f-fe0f.webp';
import task from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import type { Picture } from '@pataca/domain';

// The pictures are Microsoft's Fluent Emoji (MIT). Each has one meaning, and one name in the catalogues.

const CHOSEN: Record<Picture, number> = {
  snack,
  book,
  toy,
  outing,
  transport,
  gift,
  ice_cream: iceCream,
  sweet,
  drink,
  meal,
  school,
  game,
  sport,
  clothes,
  market,
  pharmacy,
  internet,
  bicycle,
  bed,
  dog_walk: dogWalk,
  plant,
  table,
  dishes,
  broom,
  laundry,
  rubbish,
  homework,
  tidying,
  reading,
  cooking,
  other,
  fox,
  unicorn,
  panda,
  lion,
  frog,
  whale,
  rabbit,
  cat,
  dog,
  monkey,
  dinosaur,
  penguin,
};

/** The app's own signs, which nobody chooses and the server never sees. */
const SIGNS = {
  home,
  statement,
  ask,
  requests,
  card,
  settings,
  month,
  night,
  moneyIn,
  moneyOut,
  moneyBack,
  purse,
  digits,
  piggy,
  wish,
  allowance,
  bonus,
  task,
  waiting,
  yes,
  no,
  tell,
  message,
  thanks,
  microphone,
  camera,
  lock,
  key,
  abroad,
  shop,
  forbidden,
  making,
  delivery,
  trouble,
  hello,
  device,
  search,
  people,
  grownUp,
  trash,
  send,
  edit,
};

export const DRAWINGS = { ...CHOSEN, ...SIGNS };
export type DrawingName = keyof typeof DRAWINGS;
