- id: von-wiellighs-baobab
  name: Von Wielligh's Baobab
  type: historical
  label: Historical site
  lat: -23.94649
  lon: 31.72289
  accessNote: >-
    On the S93 near its northern junction with the S44. Its position on this map is approximate.
  history:
    text: >-
      Gideon von Wielligh, Surveyor-General of the Transvaal, camped by this tree in 1891 while
      fixing the border with Mozambique. He cut his initials into the trunk, but elephants have
      since erased them.
    source: https://thewildebeest.co.za/07473-von-wiellighs-baobab.php

- id: masorini
  name: Masorini
  type: historical
  label: Archaeological site
  lat: -23.92162
  lon: 31.26711
  nameMeaning:
    text: >-
      The Ba-Phalaborwa's own name for the site is Psyeni, which one of their leaders explains as
      “where iron ore is melted”.
    language: Probably Sotho
    source: https://krugerpark.co.za/krugerpark-times-2-5-restored-heritage-site-19276.html
  history:
    text: >-
      Ancestors of the Ba-Phalaborwa made iron on this hill until the 19th century. The smelters
      lived on the lower terrace, and the smiths, who ranked above them, higher up. The village was
      restored in 1973, and a guide leads visitors past its huts and furnace.
    source: http://www.pathfinda.com/en/kruger-national-park/northern-region/attractions/masorini-archaeological-site

- id: letaba-elephant-hall
  name: Letaba Elephant Hall
  type: historical
  label: Museum
  lat: -23.85450
  lon: 31.57620
  accessNote: Inside Letaba. Its position on this map is approximate.
  history:
    text: >-
      Seven bulls, each with a tusk of more than 50 kg, once roamed the park, and warden U. de V.
      Pienaar made them famous as the Magnificent Seven. The tusks of six are displayed here:
      Dzombo, Kambaku, Mafunyane, Ndlulamithi, Shawu and Shingwedzi.
    source: https://www.countrylife.co.za/conservation/krugers-hall-of-elephants

- id: anna-ledeboer-grave
  name: Anna Ledeboer's Grave
  type: historical
  label: Memorial
  lat: -23.83436
  lon: 31.63333
  history:
    text: >-
      Anna Ledeboer was the second wife of Leonard Ledeboer, an elephant hunter who became one of
      the early rangers. Whether malaria or a heart attack killed her is not known. She lies at the
      end of the third turn-off from the S62.
    source: https://www.kurtsafari.com/kruger-national-park-news/kruger-history/graves-of-the-kruger-national-park/

- id: das-neves-cross
  name: Das Neves Cross
  type: historical
  label: Historical site
  lat: -23.82002
  lon: 31.59082
  accessNote: On the short S95 loop. Its position on this map is approximate.
  history:
    text: >-
      A Portuguese-style cross was cut into an old leadwood beside this loop. Nobody knows who
      carved it, but it may be a route marker left by the traveller Das Neves on his way to the
      Soutpansberg in 1860–61.
    source: http://www.sanparks.org/forums/viewtopic.php?style=6&f=131&t=31912

- id: steinaeckers-horse-display
  name: Steinaecker's Horse Display
  type: historical
  label: Museum
  lat: -23.69105
  lon: 31.62121
  accessNote: At Makhadzi picnic site.
  history:
    text: >-
      Steinaecker's Horse was a unit of black and white Lowveld men that fought for the British in
      the Anglo-Boer War of 1899–1902. Its task was to cut the Boers off from supplies in
      Mozambique. Archaeologists have excavated its northernmost outpost in this district, and
      boards at the picnic site tell the story.
    source: https://www.krugerpark.co.za/krugerpark-times-5-2-steinaecker-horse-excavated-24861.html

- id: bowkers-kop
  name: Bowker's Kop
  type: historical
  label: Historical site
  lat: -23.50073
  lon: 31.40242
  otherNames: [Bowker Kop]
  accessNote: Seen from the H1-6.
  nameMeaning:
    text: >-
      “Bowker's hill”, after Miles Bowker's hunting party of 1888.
    language: Afrikaans
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps
  history:
    text: >-
      A hunting party from the Johannesburg goldfields camped near this hill in 1888. One of them,
      Miles Bowker, left his name carved on a baobab. With him were Fred and Harry Barber, after
      whom Barberton is named.
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps

- id: coetsers-first-camp
  name: Coetser's First Camp
  type: historical
  label: Historical site
  lat: -22.76351
  lon: 31.16497
  accessNote: At the foot of Dzundzwini hill on the S58. Its position on this map is approximate.
  history:
    text: >-
      Captain J. J. Coetser was appointed ranger for the far north on 1 May 1919. There were no
      roads, so porters carried his belongings along an old trade route, and he camped under a
      sausage tree by the Dzundzwini spring. During that winter the water turned almost too brackish
      to drink.
    source: https://krugerhistory.com/category/camps/punda-maria/

- id: baobab-hill
  name: Baobab Hill
  type: historical
  label: Historical site
  lat: -22.49351
  lon: 31.20359
  history:
    text: >-
      The baobab on this hill was a landmark for hunters carrying ivory and hides along the old
      Ivory Trail. After gold was found on the Witwatersrand, recruiters led mineworkers the same
      way from Crooks' Corner to the railway at Soekmekaar. A spring made the hill their first
      overnight stop.
    source: http://www.pathfinda.com/en/kruger-national-park/far-north-region/attractions/baobab-hill

- id: thulamela
  name: Thulamela
  type: historical
  label: Archaeological site
  lat: -22.43247
  lon: 31.19486
  accessNote: The hilltop can be visited only on a guided tour, booked in advance.
  nameMeaning:
    text: >-
      Disputed. It is often translated as “place of giving birth”, but may join words for “mound”
      and “growing”, after the tall termite mounds nearby.
    language: Probably Venda
    source: https://a.osmarks.net/content/wikipedia_en_all_maxi_2020-08/A/Thulamela
  history:
    text: >-
      Ancestors of the Venda people lived in this stone-walled hilltop town from about 1250 until
      1640 or 1700: accounts differ. They worked gold and iron, and their trade brought in glass
      beads, cloth and Chinese porcelain. Excavations in the 1990s uncovered two royal graves, and
      the walls have been partly rebuilt.
    source: https://a.osmarks.net/content/wikipedia_en_all_maxi_2020-08/A/Thulamela

- id: crooks-corner
  name: Crooks' Corner
  type: historical
  label: Historical site
  lat: -22.42607
  lon: 31.30747
  otherNames: [Crook's Corner]
  nameMeaning:
    text: >-
      For the poachers, smugglers and fugitives who sheltered in this corner between three
      countries.
    language: English
    source: https://www.archaetnos.co.za/the-archaetnos-passion-2/
  history:
    text: >-
      South Africa, Zimbabwe and Mozambique meet where the Luvuvhu joins the Limpopo. In the early
      1900s ivory poachers, gunrunners and illegal labour recruiters based themselves here, because
      when one country's police arrived they could slip into the next.
    source: https://www.tfpd.co.za/crooks-corner
