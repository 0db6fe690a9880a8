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
    if ((await card.count()) === 0) await page.mouse.wheel(0, 150);
    await expect(card).toBeAttached({ timeout: 1000 });
  }).toPass();
  await card.click();
  await expect(page.getByRole('button', { name: t('courses.playCourse') })).toBeVisible();
}
