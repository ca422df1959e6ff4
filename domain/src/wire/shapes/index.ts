export * from './family';
export * from './pocket-money';
export * from './request';
export * from './statement';
