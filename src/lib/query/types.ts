export type * from '@/lib/catalog/queryTypes';
