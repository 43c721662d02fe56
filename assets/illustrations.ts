export const ILLUSTRATIONS = {
  logo: require('./images/icon/logo.webp'),
  eggTrio: require('./images/illustrations/egg-trio.webp'),
  premiumHero: require('./images/illustrations/premium-hero.webp'),
  rabbitBasket: require('./images/illustrations/rabbit-basket.webp'),
  rabbitPeeking: require('./images/illustrations/rabbit-peeking.webp'),
  rabbitPuzzled: require('./images/illustrations/rabbit-puzzled.webp'),
  rabbitSitting: require('./images/illustrations/rabbit-sitting.webp'),
  sunburst: require('./images/illustrations/sunburst.webp'),
};

export const EGG_IMAGES = {
  pink: require('./images/illustrations/egg-pink.webp'),
  yellow: require('./images/illustrations/egg-yellow.webp'),
  teal: require('./images/illustrations/egg-teal.webp'),
  lilac: require('./images/illustrations/egg-lilac.webp'),
  blue: require('./images/illustrations/egg-blue.webp'),
  orange: require('./images/illustrations/egg-orange.webp'),
};
