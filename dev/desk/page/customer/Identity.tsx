import type { ReactElement } from 'react';

import type { DemoTenant } from '../../contract';
import { newAddress, useCustomerStore, type Customer } from './customerStore';

interface Props {
  customer: Customer;
  tenants: DemoTenant[];
}

const change = (facts: Partial<Customer>): unknown => useCustomerStore.setState(facts);

export function Identity({ customer, tenants }: Props): ReactElement {
  return (
    <>
      <div className="fields">
        <label>
          Name
          <input
            dir="auto"
            value={customer.name}
            onChange={({ target }) => change({ name: target.value })}
          />
        </label>
        <label>
          Writes to
          <select
            value={customer.phoneNumberId}
            onChange={({ target }) => change({ phoneNumberId: target.value })}
          >
            {tenants.map(({ id, name, locations }) => (
              <optgroup key={id} label={name}>
                {locations.map((location) => (
                  <option key={location.id} value={location.phoneNumberId ?? ''}>
                    {location.name}
                  </option>
                ))}
              </optgroup>
            ))}
          </select>
        </label>
      </div>
      <div className="links">
        <span>{customer.phone || 'No phone number'}</span>
        <button onClick={() => change(newAddress())}>New customer</button>
        <button onClick={() => change({ ...newAddress(), phone: '' })}>
          New, with a hidden number
        </button>
      </div>
    </>
  );
}
