export const myTours = {};
