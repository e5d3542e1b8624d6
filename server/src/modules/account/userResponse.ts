import type {User} from '@miette/domain';
import type {UserRecord} from '../../entities';

export function createUserResponse(user: UserRecord): User {
    return {...user, createdAt: user.createdAt.toISOString()};
}
