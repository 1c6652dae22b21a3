export { CourseScreen as default } from '@/components/course/course-screen';
