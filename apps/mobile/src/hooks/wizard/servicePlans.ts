import { services, type Service } from '@moving-quotes/core';

/** 일반, 반포장 and 포장, the three ways in which Korean movers sell a move. */
export const servicePlans = ['basic', 'semi', 'full'] as const;
export type ServicePlan = (typeof servicePlans)[number];

const INCLUDED: Record<ServicePlan, Service[]> = {
  basic: ['loading'],
  semi: ['packing', 'loading'],
  full: ['packing', 'unpacking', 'loading'],
};

/** Services that no plan speaks of, such as a ladder truck, stay as they were. */
export function withPlan(wants: Service[], plan: ServicePlan): Service[] {
  return services.filter((service) =>
    (INCLUDED.full.includes(service) ? INCLUDED[plan] : wants).includes(service),
  );
}

export function planOf(wants: Service[]): ServicePlan | undefined {
  return servicePlans.find((plan) =>
    INCLUDED.full.every((service) => wants.includes(service) === INCLUDED[plan].includes(service)),
  );
}
