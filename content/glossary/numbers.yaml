numeral:
  vi: số, đọc là "{reading}"
  ja: 数（読み方：{reading}）
  es: número; se lee "{reading}"
  pt: número; lê-se "{reading}"
  th: ตัวเลข อ่านว่า "{reading}"
  id: angka, dibaca "{reading}"
