export { tags } from '../en/tags';
