import { type Session, type User, userSchema } from '@crochet/contracts';
import { z } from 'zod';

import { Emitter } from '../services/Emitter';
import type { ValueKey, ValueStore } from '../storage/ValueStore';

export type AuthState =
  /** No account. `user` is set if the device has an anonymous session. */
  | { status: 'local'; user: User | null }
  /** With `expired`, the account's data stays usable and sync waits for the next sign-in. */
  | { status: 'signedIn' | 'expired'; user: User };

const USER: ValueKey<User | null> = { name: 'user', schema: userSchema.nullable(), defaultValue: null };

const tokenSchema = z.object({ userId: z.string(), accessToken: z.string() }).nullable();
const TOKEN: ValueKey<z.infer<typeof tokenSchema>> = { name: 'token', schema: tokenSchema, defaultValue: null };

/** The device's session. The token is in secure storage; the user is kept beside the data that it owns. */
export class AuthSession {
  private readonly changes = new Emitter<AuthState>();
  private state: AuthState;

  constructor(private readonly stores: { deviceValueStore: ValueStore; secureValueStore: ValueStore }) {
    this.state = this.readState();
  }

  readonly onAuthStateChange = this.changes.subscribe;

  readonly getState = (): AuthState => this.state;

  /** Ignores a token of another user: the iOS keychain outlives an uninstall, and a sign-in can be interrupted. */
  readonly getAccessToken = (): string | null => {
    const token = this.stores.secureValueStore.getValue(TOKEN);
    return token && token.userId === this.stores.deviceValueStore.getValue(USER)?.id ? token.accessToken : null;
  };

  startSession({ accessToken, user }: Session): void {
    this.stores.secureValueStore.setValue(TOKEN, { userId: user.id, accessToken });
    this.setUser(user);
  }

  /** Adopts the server's copy of the current user, such as a new entitlement. */
  updateUser(user: User): void {
    if (user.id === this.state.user?.id && JSON.stringify(user) !== JSON.stringify(this.state.user)) {
      this.setUser(user);
    }
  }

  /** Discards the token. An anonymous user cannot sign in again, so it is discarded too. */
  expireSession(): void {
    this.stores.secureValueStore.setValue(TOKEN, null);
    this.setUser(this.state.status === 'local' ? null : this.state.user);
  }

  endSession(): void {
    this.stores.secureValueStore.setValue(TOKEN, null);
    this.setUser(null);
  }

  private setUser(user: User | null): void {
    this.stores.deviceValueStore.setValue(USER, user);
    this.state = this.readState();
    this.changes.emit(this.state);
  }

  private readState(): AuthState {
    const user = this.stores.deviceValueStore.getValue(USER);
    if (user === null || user.isAnonymous) {
      return { status: 'local', user };
    }
    return { status: this.getAccessToken() === null ? 'expired' : 'signedIn', user };
  }
}
