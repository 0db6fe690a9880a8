import { getCourse } from '@/catalogue/courses';
import { expect, type AppDriver } from './fixtures';

/** Opens Course Detail from the Courses tab. */
export async function openCourse(app: AppDriver, courseId: string) {
  const { page, catalogue, t } = app;
  await app.openTab('courses');
  await page.getByRole('radio', { name: catalogue.tags.theme[getCourse(courseId).theme] }).click();
  const card = page.getByRole('button', { name: `${catalogue.getCourseText(courseId).title} · ` });
  // The list is virtualized: a card exists only near the viewport.
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await card.click({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  await expect(page.getByRole('button', { name: t('courses.playCourse') })).toBeVisible();
}
