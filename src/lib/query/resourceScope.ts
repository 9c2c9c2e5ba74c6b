export * from '@/lib/catalog/resourceScope';
