export { CategoriesScreen as default } from "../../src/categories/categories-screen.tsx";
