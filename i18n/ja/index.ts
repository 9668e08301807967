import { account } from "./account"
import { archives } from "./archives"
import { common } from "./common"
import { community } from "./community"
import { cooking } from "./cooking"
import { events } from "./events"
import { groups } from "./groups"
import { home } from "./home"
import { imports } from "./imports"
import { meals } from "./meals"
import { photos } from "./photos"
import { plan } from "./plan"
import { recipes } from "./recipes"
import { seasonal } from "./seasonal"
import { shopping } from "./shopping"

export const ja = {
  account,
  archives,
  common,
  community,
  cooking,
  events,
  groups,
  home,
  imports,
  meals,
  photos,
  plan,
  recipes,
  seasonal,
  shopping,
}
