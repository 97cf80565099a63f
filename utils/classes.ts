import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; where two set the same property, the later wins. */
export function classes(...values: ClassValue[]): string {
    return twMerge(clsx(values));
}
