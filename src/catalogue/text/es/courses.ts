import type { CourseTextById } from '../../catalogueText';

export const courses: CourseTextById = {};
