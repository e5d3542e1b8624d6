import {blog} from './blog';
import {booking} from './booking';
import {common} from './common';
import {explore} from './explore';
import {myTours} from './myTours';
import {profile} from './profile';
import {signIn} from './signIn';
import {tour} from './tour';

export const en = {blog, booking, common, explore, myTours, profile, signIn, tour};
