export * from '@/lib/catalog/listedResource';
