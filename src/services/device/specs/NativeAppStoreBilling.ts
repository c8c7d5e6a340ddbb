import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type SignedTransaction = {
  transactionId: string;
  productId: string;
  purchasedAt: number;
  jws: string;
};

type Purchase = { transaction?: SignedTransaction; pending: boolean };

export interface Spec extends TurboModule {
  /** Nothing if the product is not on sale, or this device may not pay. */
  price(productId: string): Promise<string | undefined>;
  purchase(productId: string): Promise<Purchase>;
  /** Asks the user to sign in to the App Store. False if they cancel. */
  syncAccount(): Promise<boolean>;
  transactions(): Promise<SignedTransaction[]>;
  finish(transactionId: string): Promise<void>;
  /** Starts `onTransaction`. */
  watchTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<SignedTransaction>;
}

export default TurboModuleRegistry.get<Spec>('AppStoreBilling');
