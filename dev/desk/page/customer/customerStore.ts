// The customer who is being played. Each tab has its own, and keeps it across reloads.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Address {
  /** Empty for a customer who hides their number. */
  phone: string;
  userId: string;
}

export interface Customer extends Address {
  name: string;
  /** The showroom that they write to. Empty until one is chosen. */
  phoneNumberId: string;
}

export function newAddress(): Address {
  const digits = String(Math.floor(Math.random() * 1e7)).padStart(7, '0');
  return { phone: `+97150${digits}`, userId: `AE.100000000${digits}` };
}

export const useCustomerStore = create<Customer>()(
  persist(() => ({ name: 'Nadia Karim', phoneNumberId: '', ...newAddress() }), {
    name: 'customer',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
