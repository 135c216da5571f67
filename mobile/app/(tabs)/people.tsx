export { PeopleScreen as default } from "@/components/people/list/PeopleScreen";
