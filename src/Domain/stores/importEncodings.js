export const ENCODING_OPTIONS = [
    { value: "utf_8", label: "Any language (UTF-8)" },
    { value: "utf_16", label: "Any language (UTF-16)" },
    { value: "cp1252", label: "Western (Windows-1252)" },
    { value: "cp1250", label: "Central European (Windows-1250)" },
    { value: "cp1251", label: "Cyrillic (Windows-1251)" },
    { value: "cp1256", label: "Arabic (Windows-1256)" },
    { value: "cp1257", label: "Baltic (Windows-1257)" },
    { value: "gb18030", label: "Chinese, simplified (GB18030)" },
    { value: "cp950", label: "Chinese, traditional (Big5)" },
    { value: "cp1253", label: "Greek (Windows-1253)" },
    { value: "cp1255", label: "Hebrew (Windows-1255)" },
    { value: "cp932", label: "Japanese (Shift JIS)" },
    { value: "cp949", label: "Korean (Windows-949)" },
    { value: "cp874", label: "Thai (Windows-874)" },
    { value: "cp1254", label: "Turkish (Windows-1254)" },
    { value: "cp1258", label: "Vietnamese (Windows-1258)" },
];

/** The server's default for a CSV file that is neither UTF-8 nor UTF-16. */
export const ASSUMED_ENCODING = "cp1252";
